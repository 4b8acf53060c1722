import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useCurrentMember } from '../../../hooks/useWorkspace';
import { useResync, useSocketEvent } from '../../../realtime/RealtimeProvider';
import {
  generatedApi,
  useAddPushTokenMutation,
  useListSessionAlertsQuery,
} from '../../../redux/api/generated/endpoints';
import { useServices } from '../../../services/ServicesContext';
import { openTarget } from '../targets';

/** Asks for permission, registers the device, and keeps its session alerts equal to the server's. */
export function usePushNotifications() {
  const { push } = useServices();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [addPushToken] = useAddPushTokenMutation();
  const [isPermitted, setIsPermitted] = useState(false);
  const isEnabled = !useCurrentMember().mutedNotificationKinds.includes('sessionAlert') && isPermitted;
  const alerts = useListSessionAlertsQuery(undefined, { skip: !isEnabled }).currentData?.items;

  useEffect(() => {
    push.register().then(async (isGranted) => {
      setIsPermitted(isGranted);
      if (isGranted) {
        addPushToken({ pushTokenCreate: { token: await push.getDeviceToken() } });
      }
    });
  }, [addPushToken, push]);

  // The permission can change in the system settings while the app is in the background.
  useResync(async () => setIsPermitted(await push.isPermitted()));
  useSocketEvent('session:update', () => dispatch(generatedApi.util.invalidateTags(['sessionAlerts'])));

  useEffect(() => {
    if (!alerts) {
      return undefined;
    }
    push.scheduleAlerts(
      alerts.map(({ sessionId, ...alert }) => ({ ...alert, targetType: 'session', targetId: sessionId })),
    );
    // Also runs on muting, sign-out and a workspace switch.
    return () => {
      push.scheduleAlerts([]);
    };
  }, [alerts, push]);

  useEffect(
    () => push.onReceive(() => dispatch(generatedApi.util.invalidateTags(['notifications']))),
    [dispatch, push],
  );
  useEffect(() => push.onOpen((target) => openTarget(navigation, target)), [navigation, push]);
}
