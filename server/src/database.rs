//! The connection pool, the migrations and every SQL query.

use std::time::Duration;

use anyhow::{Context, anyhow};
use chrono::Utc;
use sqlx::{
    Connection, PgConnection, PgPool,
    postgres::{PgConnectOptions, PgPoolOptions},
};
use uuid::Uuid;

use crate::{jpeg::Dimensions, storage::PartialFile};

const CONNECT_TIMEOUT: Duration = Duration::from_secs(5);
const MAX_CONNECTIONS: u32 = 16;

/// Applies the embedded migrations to `database_url` and returns a pool for it.
pub async fn connect_and_migrate(database_url: &str) -> anyhow::Result<PgPool> {
    let options: PgConnectOptions = database_url
        .parse()
        .map_err(|error| anyhow!("DATABASE_URL is not a PostgreSQL URL: {error}"))?;

    // A pool would retry a refused connection, then report its own timeout instead of the cause.
    let mut connection =
        tokio::time::timeout(CONNECT_TIMEOUT, PgConnection::connect_with(&options))
            .await
            .unwrap_or_else(|elapsed| Err(sqlx::Error::Io(elapsed.into())))
            .map_err(|error| {
                anyhow!(
                    "cannot connect to PostgreSQL at {}:{} (DATABASE_URL): {error}",
                    options.get_host(),
                    options.get_port(),
                )
            })?;
    sqlx::migrate!()
        .run(&mut connection)
        .await
        .context("cannot apply the database migrations")?;
    connection.close().await?;

    Ok(PgPoolOptions::new()
        .max_connections(MAX_CONNECTIONS)
        .acquire_timeout(CONNECT_TIMEOUT)
        .connect_lazy_with(options))
}

/// Inserts a row for `file`. Returns false if a row with its SHA-256 already exists.
pub(crate) async fn insert_contribution(
    connection: &mut PgConnection,
    file: &PartialFile,
    dimensions: Dimensions,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO contributions (id, sha256, byte_count, width, height, received_on)
         VALUES ($1, $2, $3, $4, $5, $6)
         ON CONFLICT (sha256) DO NOTHING",
        Uuid::new_v4(),
        file.sha256,
        file.byte_count.cast_signed(),
        i32::from(dimensions.width),
        i32::from(dimensions.height),
        Utc::now().date_naive(),
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

/// Returns the total size of all contributions, in bytes.
pub(crate) async fn sum_byte_counts(pool: &PgPool) -> sqlx::Result<u64> {
    sqlx::query_scalar!(
        r#"SELECT COALESCE(SUM(byte_count), 0)::bigint AS "total!" FROM contributions"#
    )
    .fetch_one(pool)
    .await
    .map(i64::cast_unsigned)
}

/// Makes one round trip to the database.
pub(crate) async fn check_connection(pool: &PgPool) -> sqlx::Result<()> {
    pool.acquire().await?.ping().await
}
