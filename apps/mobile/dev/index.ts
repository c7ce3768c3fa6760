import '../src/i18n/intl-polyfills';
import { systemClock } from '@spotset/core';
import { registerRootComponent } from 'expo';
import { createApp } from '../src/app/create-app';
import { serverAddress } from '../src/device/server-address';
import { DemoSignIn } from './demo-sign-in';
import { localPushChannel } from './local-push-channel';

registerRootComponent(
  createApp({
    apiUrl: serverAddress(),
    clock: systemClock,
    pushChannel: localPushChannel(serverAddress()),
    SignInExtras: DemoSignIn,
  }),
);
