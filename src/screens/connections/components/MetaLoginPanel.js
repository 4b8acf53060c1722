import { useState } from 'react';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { OptionRow } from '../../../components/OptionSheet';
import { PlatformIcon } from '../../../components/PlatformIcon';
import { Section } from '../../../components/Section';
import { getErrorMessage } from '../../../utils/errorMessages';
import { CONNECTION_ERROR_MESSAGES, PLATFORM_GUIDES } from '../connectionText';
import { useMetaLogin } from '../hooks/useMetaLogin';
import { SetupSteps } from './SetupSteps';

/** `externalAccountId` is the account to preselect when reconnecting. */
export function MetaLoginPanel({ platform, externalAccountId, onConnected }) {
  const { accounts, error, isBusy, startLogin, selectAccount } = useMetaLogin(platform, onConnected);
  const [selectedId, setSelectedId] = useState(externalAccountId);
  const errorBanner = <Banner message={error && getErrorMessage(error, CONNECTION_ERROR_MESSAGES)} />;

  if (!accounts) {
    return (
      <>
        <SetupSteps steps={PLATFORM_GUIDES[platform].steps} />
        {errorBanner}
        <Button label="Continue with Meta" isBusy={isBusy} onPress={startLogin} />
      </>
    );
  }

  const selectedAccount = accounts.find((account) => account.externalAccountId === selectedId) ?? accounts[0];
  return (
    <>
      <Section title="Choose an account" action={{ label: 'Start again', disabled: isBusy, onPress: startLogin }}>
        <Card>
          {accounts.map((account) => (
            <OptionRow
              key={account.externalAccountId}
              leading={<PlatformIcon platform={platform} />}
              title={account.name}
              subtitle={account.handle}
              isSelected={account === selectedAccount}
              onPress={() => setSelectedId(account.externalAccountId)}
            />
          ))}
        </Card>
      </Section>
      {errorBanner}
      <Button label="Connect" isBusy={isBusy} onPress={() => selectAccount(selectedAccount.externalAccountId)} />
    </>
  );
}
