import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addDays, londonDay } from '@treejobs/domain/dates/calendar-day';
import { openApp, signInAs } from '@/testing/open-app';

async function postJob(requiredCertTypes) {
  const day = addDays(londonDay(Date.now()), 3);
  const api = await signInAs('Owner');
  const kind = { sector: 'domestic', jobType: 'fell', employmentType: 'dayRate', experience: 'mid' };
  const terms = { postcode: 'IV1', startDate: day, endDate: day, budgetPence: 20_000, budgetUnit: 'day' };
  return api('POST /jobs', {
    body: { title: 'Fell a spruce', ...kind, ...terms, requiredCertTypes, status: 'published' },
  });
}

test('an empty message is blocked, and a real one is submitted', async () => {
  const job = await postJob(['cs38']);
  await signInAs('Climber');
  openApp(`/jobs/${job.id}`);
  expect(await screen.findByText('Held')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Apply' }));
  fireEvent.press(screen.getByRole('button', { name: 'Send application' }));
  expect(await screen.findByText('Write a short message to the hirer.')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Message'), 'Available Monday');
  fireEvent.press(await screen.findByRole('button', { name: 'Send application', disabled: false }));
  expect(await screen.findByText('Submitted')).toBeOnTheScreen();
});

test('the hirer sees why an applicant does not comply, and shortlists them', async () => {
  const job = await postJob(['cs38', 'cs43']);
  const climber = await signInAs('Climber');
  await climber('POST /jobs/{id}/applications', {
    params: { id: job.id },
    body: { message: 'Free that day' },
  });
  await signInAs('Owner');
  openApp(`/my-jobs/${job.id}/applicants`);

  expect(await screen.findByText('Compliant: no')).toBeOnTheScreen();
  expect(screen.getByText(/^CS43 .*: missing$/)).toBeOnTheScreen();
  fireEvent.press(await screen.findByRole('button', { name: 'Shortlist' }));
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Shortlist' })).toBeNull());
  const { myApplication } = await climber('GET /jobs/{id}', { params: { id: job.id } });
  expect(myApplication.status).toBe('shortlisted');
});
