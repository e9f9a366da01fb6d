import type { auditContract } from '@treejobs/domain/audits/contract';
import type { Handlers } from '../../platform/http/handlers';
import type { Services } from '../../services';
import { auditCsv } from './csv';
import { auditPdf } from './pdf';
import { readAudit } from './view';

export function auditHandlers(services: Services): Handlers<typeof auditContract> {
  return {
    'GET /jobs/{id}/audit': ({ params }) => readAudit(services, params.id),
    'GET /jobs/{id}/audit.csv': async ({ params }) => auditCsv(await readAudit(services, params.id)),
    'GET /jobs/{id}/audit.pdf': async ({ params }) =>
      auditPdf(await readAudit(services, params.id), services.clock.today()),
  };
}
