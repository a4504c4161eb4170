import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';

/** Starts an upload and sends its first bytes. The test then finishes it or cuts the connection. */
export async function beginUpload({ url }, person, name, query = '') {
  const headers = {
    Authorization: `Bearer ${await person.token()}`,
    'Content-Type': 'multipart/form-data; boundary=b',
  };
  const upload = request(`${url}/api/files${query}`, { method: 'POST', headers }).on('error', () => {});
  upload.write(
    `--b\r\nContent-Disposition: form-data; name="file"; filename="${name}"\r\n\r\n${'x'.repeat(200_000)}`,
  );

  return {
    cut: () => upload.destroy(),
    async finish() {
      const [response] = await once(upload.end('\r\n--b--\r\n'), 'response');
      return { status: response.statusCode, body: await json(response) };
    },
  };
}
