import concurrently from 'concurrently';

const expoEnvironment = {
  // Expo Go on an iPhone needs a signed-in CLI, and so EXPO_OFFLINE=0.
  EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_PUBLIC_API_PORT: process.env.PORT ?? '3000',
  ...(!process.stdout.isTTY && { EXPO_UNSTABLE_HEADLESS: '1' }),
};

// `raw` gives Expo the terminal, without which it prints no QR code.
const { result } = concurrently(
  [{ command: 'npm run dev --prefix server' }, { command: 'expo start dev', env: expoEnvironment }],
  { raw: true, killOthersOn: ['success', 'failure'] },
);
result.catch(() => {
  process.exitCode = 1;
});
