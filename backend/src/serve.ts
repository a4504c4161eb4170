import type { Dependencies } from './app';
import { openApp } from './open-app';

/** Serves and runs jobs until the process is told to stop. Every server entry point ends here. */
export async function serve(handedIn?: Partial<Dependencies>) {
  const app = await openApp(handedIn);
  await app.startJobs();
  app.ctx.log.info({ port: await app.listen() }, 'Pabal is listening');

  let closing: Promise<void> | undefined;
  const stop = () => void (closing ??= app.close().then(() => process.exit(0)));
  process.on('SIGTERM', stop).on('SIGINT', stop);
  return app;
}
