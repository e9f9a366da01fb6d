import type { ApplicantFile } from '@treejobs/domain/applications/contract';
import { transitionsFrom } from '@treejobs/domain/applications/transitions';
import type { Credential } from '@treejobs/domain/credentials/contract';
import { ASSESSMENT_ROUTES } from '@treejobs/domain/credentials/kinds';
import { useLocalSearchParams } from 'expo-router';
import { useMe } from '@/features/accounts/me';
import { PersonHeading } from '@/features/accounts/person-heading';
import { CredentialGroups } from '@/features/credentials/credential-groups';
import { ComplianceBadge, RequirementList } from '@/features/credentials/requirements';
import { CredentialTag, describeDates } from '@/features/credentials/status';
import { Scan } from '@/features/media/scan';
import { useApiQuery } from '@/platform/api';
import { today } from '@/platform/today';
import { Card, Column, Row } from '@/ui/layout';
import { Awaiting, shownData } from '@/ui/loaded';
import { Notice } from '@/ui/notice';
import { Body, Footer, Screen } from '@/ui/screen';
import { ListRow, Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { ApplicationTag } from './status-tag';
import { TransitionButtons } from './transition-buttons';

function CredentialRow({ credential }: { credential: Credential }) {
  const { label, issuer, reference, route, hasScan, fileUrl, fileKind } = credential;
  const source = [issuer, reference, route !== 'independent' && ASSESSMENT_ROUTES[route]]
    .filter(Boolean)
    .join(' · ');
  return (
    <Column>
      <ListRow
        title={label}
        details={[...describeDates(credential), source, !hasScan && 'No scan attached']}
        status={<CredentialTag credential={credential} />}
      />
      {fileUrl && fileKind && (
        <Row style={{ paddingBottom: space.md }}>
          <Scan url={fileUrl} kind={fileKind} name={label} />
        </Row>
      )}
    </Column>
  );
}

function File({ file }: { file: ApplicantFile }) {
  const { applicant, compliance, credentials, cancelReason } = file;
  return (
    <>
      <PersonHeading person={applicant} isLarge />
      <Row wrap>
        <ComplianceBadge compliance={compliance} />
        <ApplicationTag application={file} />
      </Row>
      <Card gap="xs">
        <Text variant="detail">Their message</Text>
        <Text selectable>{file.message}</Text>
      </Card>
      {cancelReason && (
        <Notice tone="neutral" icon="info" title="Why it was cancelled" message={cancelReason} />
      )}
      {compliance.requirements.length > 0 && (
        <Section title="Against this job">
          <RequirementList requirements={compliance.requirements} />
        </Section>
      )}
      <Notice
        tone="info"
        message={
          file.canOpenScans
            ? 'Credentials are self-declared. Open the scans to check them for yourself.'
            : 'Credentials are self-declared. Your access to references and scans has ended.'
        }
      />
      {credentials.length === 0 && <Text colour="inkSoft">They haven't added any credentials.</Text>}
      <CredentialGroups
        credentials={credentials.filter(({ isReplaced }) => !isReplaced)}
        renderRow={(credential) => <CredentialRow key={credential.id} credential={credential} />}
      />
    </>
  );
}

export function ApplicantDetail({ id }: { id: string }) {
  const me = useMe();
  const query = useApiQuery('GET /applications/{id}', { params: { id } });
  const file = shownData(query);
  const side = file?.applicantId === me.id ? 'applicant' : 'hirer';
  return (
    <>
      <Body onRefresh={query.refetch}>{file ? <File file={file} /> : <Awaiting query={query} />}</Body>
      {file && transitionsFrom(file.status, side, file.job, today()).length > 0 && (
        <Footer>
          <TransitionButtons application={file} job={file.job} side={side} isCompliant={file.compliance.ok} />
        </Footer>
      )}
    </>
  );
}

export function ApplicantScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title="Applicant" parent="/my-jobs">
      <ApplicantDetail key={id} id={id} />
    </Screen>
  );
}
