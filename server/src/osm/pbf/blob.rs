//! The framing of a PBF file: a sequence of headers, each followed by a compressed blob.

use std::fs::File;
use std::io::{Read, Seek, SeekFrom};
use std::ops::Range;
use std::path::Path;

use anyhow::{Context, ensure};
use bytes::Bytes;
use flate2::bufread::ZlibDecoder;
use prost::Message;

use super::messages::{Blob, BlobHeader};

/// The format's limit on a blob, compressed or not.
const MAX_BLOB_BYTES: u64 = 32 * 1024 * 1024;
const HEADER_SIZE_BYTES: u64 = 4;

/// The byte range of each blob of map data. Reads the headers only.
pub fn list_data_blobs(path: &Path) -> anyhow::Result<Vec<Range<u64>>> {
    let mut file = File::open(path)?;
    let file_size = file.metadata()?.len();
    let mut ranges = Vec::new();
    let mut offset = 0;
    while offset < file_size {
        let mut header_size = [0; HEADER_SIZE_BYTES as usize];
        file.seek(SeekFrom::Start(offset))?;
        file.read_exact(&mut header_size)?;
        let header_offset = offset + HEADER_SIZE_BYTES;
        let blob_offset = header_offset + u64::from(u32::from_be_bytes(header_size));

        let header = BlobHeader::decode(read_range(&mut file, header_offset..blob_offset)?)?;
        // An unfinished download can be padded with zeros to its full size.
        ensure!(header.blob_size > 0, "empty blob: byte_offset={offset}");
        offset = blob_offset.saturating_add(header.blob_size);
        if header.blob_type == "OSMData" {
            ranges.push(blob_offset..offset);
        }
    }
    ensure!(
        offset == file_size,
        "file_size={file_size}, expected_size={offset}"
    );
    Ok(ranges)
}

/// The decompressed content of the blob in `range`.
pub fn read_blob(path: &Path, range: Range<u64>) -> anyhow::Result<Bytes> {
    let blob = Blob::decode(read_range(&mut File::open(path)?, range)?)?;
    let Some(zlib_data) = blob.zlib_data else {
        return blob
            .raw_data
            .context("unsupported compression: expected zlib or none");
    };
    let mut content = Vec::with_capacity(check_size(blob.raw_size)?);
    ZlibDecoder::new(&zlib_data[..])
        .take(MAX_BLOB_BYTES + 1)
        .read_to_end(&mut content)?;
    check_size(content.len() as u64)?;
    Ok(content.into())
}

fn read_range(file: &mut File, range: Range<u64>) -> anyhow::Result<Bytes> {
    let mut bytes = vec![0; check_size(range.end - range.start)?];
    file.seek(SeekFrom::Start(range.start))?;
    file.read_exact(&mut bytes)?;
    Ok(bytes.into())
}

fn check_size(byte_count: u64) -> anyhow::Result<usize> {
    ensure!(
        byte_count <= MAX_BLOB_BYTES,
        "blob is too large: byte_count={byte_count}"
    );
    Ok(byte_count as usize)
}
