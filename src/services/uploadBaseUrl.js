/** Throws unless `baseUrl` is null, an HTTPS URL or, outside release builds, an HTTP URL. */
export function validateUploadBaseUrl(baseUrl, { isRelease }) {
  const pattern = isRelease ? /^https:\/\/\S+$/ : /^https?:\/\/\S+$/
  if (baseUrl === null || pattern.test(baseUrl)) return
  const expected = isRelease ? 'an https:// URL in a release build' : 'an http:// or https:// URL'
  throw new Error(
    `Invalid uploadBaseUrl ${JSON.stringify(baseUrl)} in app.json: expected null or ${expected}`
  )
}
