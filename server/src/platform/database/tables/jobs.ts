import type { ApplicationStatus } from '@treejobs/domain/applications/transitions';
import type { CalendarDay } from '@treejobs/domain/dates/calendar-day';
import type {
  BudgetUnit,
  EmploymentType,
  Experience,
  JobStatus,
  JobType,
  Sector,
} from '@treejobs/domain/jobs/kinds';
import type { Flag, Instant, JsonText } from '../columns';

export interface JobTables {
  jobs: {
    id: string;
    businessId: string;
    postedBy: string;
    title: string;
    description: string;
    sector: Sector;
    jobType: JobType;
    employmentType: EmploymentType;
    experience: Experience;
    postcode: string;
    district: string;
    /** The pin, not the postcode's own position. */
    lat: number;
    lng: number;
    startDate: CalendarDay;
    endDate: CalendarDay | null;
    budgetPence: number;
    budgetUnit: BudgetUnit;
    places: number;
    requiredCertTypes: JsonText;
    kitProvided: Flag;
    status: JobStatus;
    publishedAt: Instant | null;
    createdAt: Instant;
  };
  applications: {
    id: string;
    jobId: string;
    applicantId: string;
    message: string;
    status: ApplicationStatus;
    endedByClosure: Flag;
    cancelReason: string | null;
    needsReconfirming: Flag;
    createdAt: Instant;
    updatedAt: Instant;
  };
}
