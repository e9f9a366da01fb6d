/** Import this before arktype. Compiling every schema, and each step on the way to one, is a third of a start. */
import { configure } from 'arktype/config';

configure({ jitless: true });
