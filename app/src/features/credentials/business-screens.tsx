import type { ComponentType } from 'react';
import { useMe } from '@/features/accounts/me';
import { NoBusiness } from '@/features/businesses/no-business';
import { Screen } from '@/ui/screen';
import { CredentialScreen } from './credential-detail';
import { EditCredentialScreen, NewCredentialScreen } from './credential-form-screens';
import { CredentialsScreen } from './credentials-screen';
import { HOLDERS, type HolderProps } from './holder';

function forBusiness(HolderScreen: ComponentType<HolderProps>) {
  return function BusinessScreen() {
    if (useMe().business) return <HolderScreen ownerKind="business" />;
    return (
      <Screen title={HOLDERS.business.title} parent="/me">
        <NoBusiness />
      </Screen>
    );
  };
}

export const BusinessCredentialsScreen = forBusiness(CredentialsScreen);
export const BusinessCredentialScreen = forBusiness(CredentialScreen);
export const NewBusinessCredentialScreen = forBusiness(NewCredentialScreen);
export const EditBusinessCredentialScreen = forBusiness(EditCredentialScreen);
