import type { Db } from '../../platform/database/database';
import { csvDownload } from '../../platform/http/csv';
import type { Download } from '../../platform/http/handlers';
import { latestFirst, toEntry } from './entries';

export async function exportLog(db: Db, userId: string): Promise<Download> {
  const entries = (await latestFirst(db, userId).execute()).map(toEntry);
  return csvDownload('cpd-log.csv', [
    ['Date', 'Hours', 'Topic', 'Toolbox talk'],
    ...entries.map(({ date, hours, topic, toolboxTalk }) => [date, hours, topic, toolboxTalk ? 'Yes' : 'No']),
  ]);
}
