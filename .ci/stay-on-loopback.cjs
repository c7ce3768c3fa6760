// Even offline, Expo's CLI sends a packet out to learn the machine's LAN address. CI's network is
// closed, so the CLI is told that it only has loopback.
const { sep } = require('node:path');

if (process.argv[1]?.split(sep).includes('expo')) {
  const probe = require('lan-network');
  probe.lanNetworkSync = () => ({ address: '127.0.0.1', internal: true, gateway: null });
  probe.lanNetwork = () => Promise.resolve(probe.lanNetworkSync());
}
