import NetInfo from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';

import { httpClient } from '@/lib/api/http-client';

const sendOverHttp = axios.getAdapter('http');
const listeners = new Set();
let isConnected = true;

function notifyListener(listener) {
  listener({ isConnected, isInternetReachable: isConnected });
}

NetInfo.addEventListener.mockImplementation((listener) => {
  listeners.add(listener);
  notifyListener(listener);
  return () => listeners.delete(listener);
});

httpClient.defaults.proxy = false;
httpClient.defaults.adapter = (config) =>
  isConnected ? sendOverHttp(config) : Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));

beforeEach(() => {
  isConnected = true;
});

/** While it is on, NetInfo reports no connection and each of the app's requests fails. */
export function setAirplaneMode(isEnabled: boolean) {
  isConnected = !isEnabled;
  act(() => listeners.forEach(notifyListener));
}
