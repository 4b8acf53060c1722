import '../src/polyfills';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { App } from '../App';
import { fakePushService } from './fakePushService';

const API_PORT = 8000;
const STAND_INS_PORT = 8001;

// require, because each module loads libraries that fail on the other platform.
const isBrowser = Platform.OS === 'web';
const platformServices = isBrowser
  ? require('./browser/browserServices').browserServices
  : require('../src/services/deviceServices').deviceServices;

const host = isBrowser ? window.location.hostname : Constants.expoConfig.hostUri.split(':')[0];
// End-to-end tests set the global to the address of their own server.
const apiUrl = globalThis.foyerApiUrl ?? `http://${host}:${API_PORT}`;
const socketUrl = Constants.expoConfig.extra.usesSocketStandIn ? `http://${host}:${STAND_INS_PORT}` : apiUrl;

const services = { ...platformServices, apiUrl, socketUrl, push: fakePushService };

registerRootComponent(() => <App services={services} />);
