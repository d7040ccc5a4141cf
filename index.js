import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import * as secureStore from 'expo-secure-store';
import net from 'react-native-tcp-socket';
import dgram from 'react-native-udp';
import {registerApp} from './App';
import {deviceFiles} from './store/wiring/deviceFiles';

registerApp({
  net,
  dgram,
  httpClient: axios,
  storage: AsyncStorage,
  secureStore,
  files: deviceFiles,
  // iOS has no query for this permission, and Android grants it with INTERNET
  // up to targetSdk 36. At targetSdk 37, request ACCESS_LOCAL_NETWORK here.
  getLocalNetworkPermission: async () => 'unknown',
});
