export const DEFAULT_APP_PORT = 8081;

/** The servers use consecutive ports, so the app finds them from the address that it was loaded from. */
export function getServerPorts(appPort: number) {
  return { datasetServerPort: appPort + 1, fakeServerPort: appPort + 2 };
}

export function getServerUrls(appUrl: string) {
  const { hostname, port } = new URL(appUrl);
  const { datasetServerPort, fakeServerPort } = getServerPorts(Number(port));
  return {
    datasetServerUrl: `http://${hostname}:${datasetServerPort}`,
    fakeServerUrl: `http://${hostname}:${fakeServerPort}`,
  };
}
