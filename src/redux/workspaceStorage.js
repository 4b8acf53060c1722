import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY_PREFIX = 'workspace.';

/** Creates a redux-persist storage engine whose keys belong to one user in one workspace. */
export function createWorkspaceStorage({ userId, workspaceId }) {
  const prefix = `${KEY_PREFIX}${userId}.${workspaceId}.`;
  let isWritable = workspaceId !== null;

  async function removeKeys(keyPrefix) {
    // redux-persist may still have a throttled write pending.
    isWritable = false;
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(keyPrefix)));
  }

  return {
    getItem: (key) => AsyncStorage.getItem(prefix + key),
    setItem: async (key, value) => (isWritable ? AsyncStorage.setItem(prefix + key, value) : undefined),
    removeItem: (key) => AsyncStorage.removeItem(prefix + key),
    stopWriting: () => {
      isWritable = false;
    },
    eraseWorkspace: () => removeKeys(prefix),
    eraseAllWorkspaces: () => removeKeys(KEY_PREFIX),
  };
}
