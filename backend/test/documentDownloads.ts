import { buildHeaders, buildRequestPath } from '@muselet/mobile/src/services/api/httpApi';

export async function downloadDocument(client, routeName, input) {
  const response = await fetch(client.backend.url + buildRequestPath(routeName, input), {
    headers: buildHeaders(client.getCredentials()),
  });
  return {
    status: response.status,
    fileName: /filename="(.*)"/.exec(response.headers.get('content-disposition'))?.[1],
    bytes: Buffer.from(await response.arrayBuffer()),
  };
}
