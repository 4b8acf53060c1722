import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useCurrentMember, useWorkspace } from '../../../hooks/useWorkspace';
import { useResync, useSocketEvent } from '../../../realtime/RealtimeProvider';
import { useDeviceStore } from '../../../redux/DeviceStoreProvider';
import {
  generatedApi,
  useAddPushTokenMutation,
  useListSessionAlertsQuery,
} from '../../../redux/api/generated/endpoints';
import { useServices } from '../../../services/ServicesContext';
import { openTarget } from '../targets';

function useSessionAlerts(isPermitted) {
  const { push } = useServices();
  const dispatch = useDispatch();
  const deviceStore = useDeviceStore();
  const workspaceId = useWorkspace().id;
  const isMuted = useCurrentMember().mutedNotificationKinds.includes('sessionAlert');
  const alerts = useListSessionAlertsQuery(undefined, { skip: isMuted || !isPermitted }).currentData?.items;

  useSocketEvent('session:update', () => dispatch(generatedApi.util.invalidateTags(['sessionAlerts'])));

  useEffect(() => {
    if (isMuted) {
      push.scheduleAlerts([]);
    } else if (alerts) {
      push.scheduleAlerts(
        alerts.map(({ sessionId, ...alert }) => ({ ...alert, targetType: 'session', targetId: sessionId })),
      );
    }
  }, [alerts, isMuted, push]);

  useEffect(
    () => () => {
      // Android also unmounts the app when it destroys the activity, and the alerts must outlive that.
      if (deviceStore.getState().auth.workspaceId !== workspaceId) {
        push.scheduleAlerts([]);
      }
    },
    [deviceStore, push, workspaceId],
  );
}

/** Asks for permission, registers the device, and keeps its session alerts equal to the server's. */
export function usePushNotifications() {
  const { push } = useServices();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [addPushToken] = useAddPushTokenMutation();
  const [isPermitted, setIsPermitted] = useState(false);
  useSessionAlerts(isPermitted);

  useEffect(() => {
    push.register().then(async (isGranted) => {
      setIsPermitted(isGranted);
      const token = isGranted && (await push.getDeviceToken());
      if (token) {
        addPushToken({ pushTokenCreate: { token } });
      }
    });
  }, [addPushToken, push]);

  // The permission can change in the system settings while the app is in the background.
  useResync(async () => setIsPermitted(await push.isPermitted()));

  useEffect(
    () => push.onReceive(() => dispatch(generatedApi.util.invalidateTags(['notifications']))),
    [dispatch, push],
  );
  useEffect(() => push.onOpen((target) => openTarget(navigation, target)), [navigation, push]);
}
