import getPort from 'get-port';

export async function assertPortAvailable(
  host: string,
  port: number,
  purpose: string,
): Promise<void> {
  if ((await getPort({ host, port })) !== port) {
    throw new Error(
      `Port ${port}, which ${purpose} needs, is in use. Stop the process that listens on it ` +
        '(often another `npm run dev`) and try again.',
    );
  }
}
