import { typedPounds } from '@treejobs/domain/api/fields';
import { JobFields } from '@treejobs/domain/jobs/contract';

export const formSchemas = { Job: JobFields.merge({ budgetPence: typedPounds }) };
