//! The `pullthru-server` command.

use std::io::IsTerminal;
use std::path::PathBuf;
use std::process::ExitCode;
use std::sync::Arc;
use std::time::Duration;

use anyhow::{Context, anyhow};
use clap::Parser;
use mimalloc::MiMalloc;
use pullthru_server::config::{Config, DatabaseConfig, describe_setting_error};
use pullthru_server::state::AppContext;
use pullthru_server::{database, events, http, jobs, osm};
use sqlx::PgPool;
use tokio::net::TcpListener;
use tokio::signal::unix::{SignalKind, signal};
use tokio_util::sync::CancellationToken;
use tracing_subscriber::EnvFilter;

const DEFAULT_LOG_FILTER: &str = "warn,pullthru_server=info,sqlx=error";
/// How long running requests and jobs may take to finish after a shutdown signal.
const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(10);

/// Each compressed response makes a large aligned allocation. These fragment glibc's heap, so that
/// cached routes hold about three times their size.
#[global_allocator]
static ALLOCATOR: MiMalloc = MiMalloc;

#[derive(Parser)]
#[command(version, about)]
enum Command {
    /// Apply migrations, then serve the API and run background jobs.
    Serve {
        #[command(flatten)]
        database: DatabaseConfig,
        #[command(flatten)]
        config: Box<Config>,
    },
    /// Apply migrations, then replace road restrictions and places with those of an extract.
    ImportOsm {
        #[command(flatten)]
        database: DatabaseConfig,
        /// The .osm.pbf or .osm extract that the router was built from.
        file: PathBuf,
    },
    /// Print the OpenAPI document.
    Openapi,
}

#[tokio::main]
async fn main() -> ExitCode {
    initialize_logging();
    match run_command().await {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("error: {error:#}");
            ExitCode::FAILURE
        }
    }
}

fn initialize_logging() {
    tracing_subscriber::fmt()
        .with_env_filter(
            EnvFilter::try_from_default_env().unwrap_or_else(|_| DEFAULT_LOG_FILTER.into()),
        )
        .with_writer(std::io::stderr)
        .with_ansi(std::io::stderr().is_terminal())
        .init();
}

async fn run_command() -> anyhow::Result<()> {
    let command = Command::try_parse()
        .map_err(|error| anyhow!(describe_setting_error(&error).unwrap_or_else(|| error.exit())))?;
    match command {
        Command::Serve { database, config } => {
            run_server(*config, open_database(&database).await?).await
        }
        Command::ImportOsm { database, file } => {
            osm::run_import_command(&open_database(&database).await?, &file).await
        }
        Command::Openapi => {
            println!("{}", http::build_openapi().to_pretty_json()?);
            Ok(())
        }
    }
}

async fn open_database(config: &DatabaseConfig) -> anyhow::Result<PgPool> {
    let pool = database::connect_pool(config.database_url.as_str())
        .await
        .map_err(|error| anyhow!("cannot connect to PostgreSQL at DATABASE_URL: {error}"))?;
    database::apply_migrations(&pool).await?;
    Ok(pool)
}

async fn run_server(config: Config, pool: PgPool) -> anyhow::Result<()> {
    let listener = TcpListener::bind(config.bind_address)
        .await
        .with_context(|| format!("cannot listen on BIND_ADDRESS={}", config.bind_address))?;
    let state = Arc::new(AppContext::new(config, pool)?);
    let (restriction_index, place_index) =
        tokio::join!(state.restrictions.load_index(), state.places.load_index());
    restriction_index.context("cannot load the restriction index")?;
    place_index.context("cannot load the place index")?;
    events::start_listener(&state).await?;

    tracing::info!(address = %listener.local_addr()?, "listening");
    let services =
        async { tokio::join!(http::serve_api(listener, &state), jobs::run_workers(&state)) };
    tokio::select! {
        // Polled first, so that the signal handlers are installed before a request is served.
        biased;
        result = handle_shutdown_signal(&state.shutdown) => result,
        (result, ()) = services => result,
    }
}

/// Cancels `shutdown` on SIGINT or SIGTERM, and returns `SHUTDOWN_TIMEOUT` later.
async fn handle_shutdown_signal(shutdown: &CancellationToken) -> anyhow::Result<()> {
    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    tokio::select! {
        _ = interrupt.recv() => {}
        _ = terminate.recv() => {}
    }
    tracing::info!("shutting down");
    shutdown.cancel();
    tokio::time::sleep(SHUTDOWN_TIMEOUT).await;
    tracing::warn!(timeout = ?SHUTDOWN_TIMEOUT, "exiting with unfinished requests or jobs");
    Ok(())
}
