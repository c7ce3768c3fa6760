import '../src/i18n/intl-polyfills';
import { systemClock } from '@spotset/core';
import { registerRootComponent } from 'expo';
import { createApp } from '../src/app/create-app';
import { serverAddress } from '../src/device/server-address';

registerRootComponent(
  createApp({
    apiUrl: serverAddress(),
    clock: systemClock,
  }),
);
