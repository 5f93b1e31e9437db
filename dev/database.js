import pg from 'pg'

const DEVELOPMENT_DATABASE_URL =
  'postgres://postgres:postgres@127.0.0.1:5432/threeprong_development'
const CONNECTION_TIMEOUT_MS = 5000
const MISSING_DATABASE_CODE = '3D000'

export const DATABASE_URL = process.env.DATABASE_URL ?? DEVELOPMENT_DATABASE_URL

/** Returns `databaseUrl` with its database name replaced by `name`. */
export function replaceDatabaseName(databaseUrl, name) {
  return Object.assign(new URL(databaseUrl), { pathname: name }).href
}

export async function runQuery(databaseUrl, sql) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS
  })
  await client.connect()
  try {
    return (await client.query(sql)).rows
  } finally {
    await client.end()
  }
}

/** Creates the database of `databaseUrl` if it is missing. Rejects with advice for the developer. */
export async function ensureDatabase(databaseUrl) {
  const { host, pathname } = new URL(databaseUrl)
  const name = pg.escapeIdentifier(decodeURIComponent(pathname.slice(1)))
  try {
    await runQuery(databaseUrl, 'SELECT 1').catch(error => {
      if (error.code !== MISSING_DATABASE_CODE) throw error
      return runQuery(replaceDatabaseName(databaseUrl, 'postgres'), `CREATE DATABASE ${name}`)
    })
  } catch (cause) {
    throw new Error(
      `Cannot use PostgreSQL at ${host}: ${cause.message || cause.code}. Start it, or set DATABASE_URL.`,
      { cause }
    )
  }
}
