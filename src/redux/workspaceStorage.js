import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY_PREFIX = 'workspace.';

/** Creates a redux-persist storage engine whose keys belong to one user in one workspace. */
export function createWorkspaceStorage({ userId, workspaceId }) {
  const prefix = `${KEY_PREFIX}${userId}.${workspaceId}.`;
  let isWritable = workspaceId !== null;

  /** Returns the stored value of `key` in each workspace on this device that has one. */
  async function listItemsOfAllWorkspaces(key) {
    const keys = await AsyncStorage.getAllKeys();
    const pairs = await AsyncStorage.multiGet(
      keys.filter((name) => name.startsWith(KEY_PREFIX) && name.endsWith(`.${key}`)),
    );
    return pairs.map(([, value]) => value);
  }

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
    listItemsOfAllWorkspaces,
    stopWriting: () => {
      isWritable = false;
    },
    eraseWorkspace: () => removeKeys(prefix),
    eraseAllWorkspaces: () => removeKeys(KEY_PREFIX),
  };
}
