import { PROJECT_DIRECTORY } from '../../pipeline/project-directory';

const HOST = '127.0.0.1';
/** An export with a cold Metro cache takes minutes on two cores. */
const START_TIMEOUT_MS = 600_000;

type WebServerOptions = { exportScript: 'export' | 'export:sample'; outputDirectory: string; port: number };
type WebServer = { command: string; cwd: string; url: string; timeout: number };

/** Returns the `webServer` setting that exports the web build, then serves it on loopback. */
export function createWebServer({ exportScript, outputDirectory, port }: WebServerOptions): WebServer {
  const exportCommand = `npm run ${exportScript} -- --platform web --output-dir ${outputDirectory}`;
  const serveCommand = `npx sirv ${outputDirectory} --single --etag --quiet --host ${HOST} --port ${port}`;

  return {
    command: `${exportCommand} && ${serveCommand}`,
    cwd: PROJECT_DIRECTORY,
    url: `http://${HOST}:${port}`,
    timeout: START_TIMEOUT_MS,
  };
}
