import './src/polyfills';
import { registerRootComponent } from 'expo';
import { App } from './App';
import { deviceServices } from './src/services/deviceServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');
}
const services = { ...deviceServices, apiUrl, socketUrl: apiUrl };

registerRootComponent(() => <App services={services} />);
