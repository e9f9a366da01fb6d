// UNWRITTEN
import type { FastifyInstance } from 'fastify';
import type { Services } from '../../services';

export function mountAppLinks(_app: FastifyInstance, _services: Services): void {}
