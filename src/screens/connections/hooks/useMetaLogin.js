import { useState } from 'react';
import {
  useCompleteMetaLoginMutation,
  useConnectLoginAccountMutation,
  useStartMetaLoginMutation,
} from '../../../redux/api/generated/endpoints';
import { useServices } from '../../../services/ServicesContext';

/** Runs Meta's login for `platform`. When the user shares several accounts, `accounts` lists them. */
export function useMetaLogin(platform, onConnected) {
  const { openAuthSession } = useServices();
  const [startMetaLogin] = useStartMetaLoginMutation();
  const [completeMetaLogin] = useCompleteMetaLoginMutation();
  const [connectLoginAccount] = useConnectLoginAccountMutation();
  const [accountOptions, setAccountOptions] = useState(null);
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState(null);

  async function runStep(step) {
    setIsBusy(true);
    setError(null);
    await step().catch(setError);
    setIsBusy(false);
  }

  async function connectAccount(loginId, externalAccountId) {
    await connectLoginAccount({ loginId, accountSelection: { externalAccountId } }).unwrap();
    onConnected();
  }

  async function openDialog() {
    setAccountOptions(null);
    const { authorizationUrl, returnUrl } = await startMetaLogin({ metaLoginCreate: { platform } }).unwrap();
    const resultUrl = await openAuthSession(authorizationUrl, returnUrl);
    const { code, state } = Object.fromEntries(new URL(resultUrl ?? returnUrl).searchParams);
    if (!code) {
      return;
    }
    const options = await completeMetaLogin({ metaLoginResult: { code, state } }).unwrap();
    if (options.accounts.length === 0) {
      setError({ code: 'no_accounts' });
    } else if (options.accounts.length === 1) {
      await connectAccount(options.loginId, options.accounts[0].externalAccountId);
    } else {
      setAccountOptions(options);
    }
  }

  return {
    accounts: accountOptions?.accounts,
    error,
    isBusy,
    startLogin: () => runStep(openDialog),
    selectAccount: (externalAccountId) => runStep(() => connectAccount(accountOptions.loginId, externalAccountId)),
  };
}
