import { Notice } from '@/ui/notice';
import { useBrief } from './queries';
import { isAtPostcode } from './wording';

/** A brief's address doesn't follow the job's postcode, and its directions use both. */
export function MovedSiteNotice({ jobId, typedPostcode }: { jobId: string; typedPostcode: string }) {
  const brief = useBrief(jobId).data?.brief;
  if (!brief || isAtPostcode(brief, typedPostcode)) return null;
  return (
    <Notice
      tone="warn"
      message={`The site brief says ${brief.address}. If the site has moved, edit the brief too.`}
    />
  );
}
