//! The terms, privacy and account deletion pages. They are embedded in the binary, so they do not
//! depend on its location or working directory.

use std::future::{Ready, ready};
use std::io::{self, Cursor};
use std::path::{Path, PathBuf};
use std::pin::Pin;
use std::task::{Context, Poll};
use std::time::SystemTime;

use axum::Router;
use axum::routing::get_service;
use tokio::io::{AsyncRead, AsyncSeek, ReadBuf};
use tower_http::services::ServeDir;
use tower_http::services::fs::{Backend, File, Metadata};

use crate::state::AppState;

const FILES: [(&str, &str); 5] = [
    ("terms.html", include_str!("../../static/terms.html")),
    ("privacy.html", include_str!("../../static/privacy.html")),
    (
        "delete-account.html",
        include_str!("../../static/delete-account.html"),
    ),
    (
        "delete-account.js",
        include_str!("../../static/delete-account.js"),
    ),
    ("pages.css", include_str!("../../static/pages.css")),
];

pub fn build_router() -> Router<AppState> {
    let service =
        get_service(ServeDir::with_backend("", EmbeddedFiles).html_as_default_extension(true));
    FILES.iter().fold(Router::new(), |router, (name, _)| {
        let path = format!("/{}", name.trim_end_matches(".html"));
        router.route(&path, service.clone())
    })
}

#[derive(Clone)]
struct EmbeddedFiles;

struct EmbeddedFile(Cursor<&'static str>);

struct FileLength(usize);

fn find_content(path: &Path) -> io::Result<&'static str> {
    let (_, content) = FILES
        .iter()
        .find(|(name, _)| path.ends_with(name))
        .ok_or(io::ErrorKind::NotFound)?;
    Ok(content)
}

impl Backend for EmbeddedFiles {
    type File = EmbeddedFile;
    type Metadata = FileLength;
    type OpenFuture = Ready<io::Result<EmbeddedFile>>;
    type MetadataFuture = Ready<io::Result<FileLength>>;

    fn open(&self, path: PathBuf) -> Self::OpenFuture {
        ready(find_content(&path).map(|content| EmbeddedFile(Cursor::new(content))))
    }

    fn metadata(&self, path: PathBuf) -> Self::MetadataFuture {
        ready(find_content(&path).map(|content| FileLength(content.len())))
    }
}

impl Metadata for FileLength {
    fn is_dir(&self) -> bool {
        false
    }

    fn modified(&self) -> io::Result<SystemTime> {
        Err(io::ErrorKind::Unsupported.into())
    }

    fn len(&self) -> u64 {
        self.0 as u64
    }
}

impl File for EmbeddedFile {
    type Metadata = FileLength;
    type MetadataFuture<'a> = Ready<io::Result<FileLength>>;

    fn metadata(&self) -> Self::MetadataFuture<'_> {
        ready(Ok(FileLength(self.0.get_ref().len())))
    }
}

impl AsyncRead for EmbeddedFile {
    fn poll_read(
        mut self: Pin<&mut Self>,
        context: &mut Context<'_>,
        buffer: &mut ReadBuf<'_>,
    ) -> Poll<io::Result<()>> {
        Pin::new(&mut self.0).poll_read(context, buffer)
    }
}

impl AsyncSeek for EmbeddedFile {
    fn start_seek(mut self: Pin<&mut Self>, position: io::SeekFrom) -> io::Result<()> {
        Pin::new(&mut self.0).start_seek(position)
    }

    fn poll_complete(mut self: Pin<&mut Self>, context: &mut Context<'_>) -> Poll<io::Result<u64>> {
        Pin::new(&mut self.0).poll_complete(context)
    }
}
