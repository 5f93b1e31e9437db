import { once } from 'node:events'
import { createServer } from 'node:http'

import createBusboy from 'busboy'

const REDIRECT_PATH = '/redirected'

async function readBody(stream) {
  const chunks = []
  for await (const chunk of stream) chunks.push(chunk)
  return Buffer.concat(chunks)
}

/** Resolves to the parts of a multipart body: `{ name, fileName, mimeType, bytes }`. */
async function parseParts(headers, body) {
  if (!headers['content-type']?.startsWith('multipart/form-data')) return []
  const parts = []
  const parser = createBusboy({ headers })
  parser.on('field', (name, value) => parts.push({ name, bytes: Buffer.from(value) }))
  parser.on('file', (name, stream, { filename, mimeType }) =>
    parts.push(readBody(stream).then(bytes => ({ name, fileName: filename, mimeType, bytes })))
  )
  parser.end(body)
  await once(parser, 'close')
  return Promise.all(parts)
}

/**
 * Starts a stand-in for the contribution server on loopback.
 *
 * Assign `reply` an HTTP status or 'hang'. A 3xx points to a path that answers 201. Every reply
 * sets a cookie, which the app must not send back. `requests` holds each request's `method`, `url`,
 * `headers`, raw `body`, `parts`, and `closed`, a promise for the end of the exchange.
 */
export async function startUploadServer() {
  const httpServer = createServer(async (request, response) => {
    const closed = once(response, 'close')
    const { method, url, headers } = request
    const body = await readBody(request).catch(() => null)
    if (body === null) return
    server.requests.push({
      method,
      url,
      headers,
      body,
      parts: await parseParts(headers, body),
      closed
    })
    const reply = url === REDIRECT_PATH ? 201 : server.reply
    if (reply !== 'hang') {
      response.writeHead(reply, { Location: REDIRECT_PATH, 'Set-Cookie': 'visitor=1' }).end('{}')
    }
    httpServer.emit('recorded')
  })
  await once(httpServer.listen(0, '127.0.0.1'), 'listening')

  const server = {
    baseUrl: `http://127.0.0.1:${httpServer.address().port}`,
    reply: 201,
    requests: [],
    async waitForRequestCount(count) {
      while (server.requests.length < count) await once(httpServer, 'recorded')
    },
    async close() {
      httpServer.closeAllConnections()
      await new Promise(resolve => httpServer.close(resolve))
    }
  }
  return server
}
