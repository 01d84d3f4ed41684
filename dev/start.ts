import { runCommand } from '@muselet/backend/runCommand';
import { spawn } from 'node:child_process';
import { startDevServer } from './server';

runCommand(async () => {
  await startDevServer();
  // Expo keeps the terminal, for its QR code and key commands.
  const expo = spawn('expo start --web --port 8081', {
    cwd: import.meta.dirname,
    stdio: 'inherit',
    shell: true,
  });
  expo.on('exit', (exitCode) => process.exit(exitCode));
});
