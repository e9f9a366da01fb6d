import { PAGES, type PageName } from '@treejobs/domain/site/pages';
import { Body, Screen } from '@/ui/screen';
import PageText from './page-text';

function PageScreen({ name }: { name: PageName }) {
  return (
    <Screen title={PAGES[name]} parent="/">
      <Body>
        <PageText name={name} />
      </Body>
    </Screen>
  );
}

export const TermsScreen = () => <PageScreen name="terms" />;
export const PrivacyScreen = () => <PageScreen name="privacy" />;
export const ContactScreen = () => <PageScreen name="contact" />;
