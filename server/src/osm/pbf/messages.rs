//! The fields that the import reads of the PBF format's Protocol Buffers messages.
//!
//! Some tools write blocks of up to 32 MB, whose decoded elements take several times that memory.
//! The large fields are therefore declared as `Bytes`, and decoded one entry at a time.

use bytes::Bytes;
use prost::Message;

#[derive(Message)]
pub struct BlobHeader {
    #[prost(string, tag = "1")]
    pub blob_type: String,
    #[prost(uint64, tag = "3")]
    pub blob_size: u64,
}

#[derive(Message)]
pub struct Blob {
    #[prost(bytes = "bytes", optional, tag = "1")]
    pub raw_data: Option<Bytes>,
    #[prost(uint64, tag = "2")]
    pub raw_size: u64,
    #[prost(bytes = "bytes", optional, tag = "3")]
    pub zlib_data: Option<Bytes>,
}

#[derive(Message)]
pub struct PrimitiveBlock {
    #[prost(message, required, tag = "1")]
    pub string_table: StringTable,
    /// Each is a `PrimitiveGroup`.
    #[prost(bytes = "bytes", repeated, tag = "2")]
    pub groups: Vec<Bytes>,
    /// The unit of coordinates. It and the offsets are in nanodegrees.
    #[prost(int64, required, default = "100", tag = "17")]
    pub granularity: i64,
    #[prost(int64, tag = "19")]
    pub lat_offset: i64,
    #[prost(int64, tag = "20")]
    pub lon_offset: i64,
}

#[derive(Message)]
pub struct StringTable {
    #[prost(string, repeated, tag = "1")]
    pub strings: Vec<String>,
}

#[derive(Message)]
pub struct PrimitiveGroup {
    #[prost(bytes = "bytes", repeated, tag = "1")]
    pub nodes: Vec<Bytes>,
    #[prost(message, optional, tag = "2")]
    pub dense_nodes: Option<DenseNodes>,
    #[prost(bytes = "bytes", repeated, tag = "3")]
    pub ways: Vec<Bytes>,
    #[prost(bytes = "bytes", repeated, tag = "4")]
    pub relations: Vec<Bytes>,
}

/// Each field is a packed list of varints.
#[derive(Message)]
pub struct DenseNodes {
    #[prost(bytes = "bytes", tag = "1")]
    pub id_deltas: Bytes,
    #[prost(bytes = "bytes", tag = "8")]
    pub lat_deltas: Bytes,
    #[prost(bytes = "bytes", tag = "9")]
    pub lon_deltas: Bytes,
    /// String indexes. Keys and values alternate, and a 0 ends each node's tags.
    #[prost(bytes = "bytes", tag = "10")]
    pub tags: Bytes,
}

#[derive(Message)]
pub struct Node {
    #[prost(sint64, tag = "1")]
    pub id: i64,
    #[prost(uint32, repeated, tag = "2")]
    pub keys: Vec<u32>,
    #[prost(uint32, repeated, tag = "3")]
    pub values: Vec<u32>,
    #[prost(sint64, tag = "8")]
    pub lat: i64,
    #[prost(sint64, tag = "9")]
    pub lon: i64,
}

#[derive(Message)]
pub struct Way {
    #[prost(int64, tag = "1")]
    pub id: i64,
    #[prost(uint32, repeated, tag = "2")]
    pub keys: Vec<u32>,
    #[prost(uint32, repeated, tag = "3")]
    pub values: Vec<u32>,
    #[prost(sint64, repeated, tag = "8")]
    pub node_id_deltas: Vec<i64>,
}

#[derive(Message)]
pub struct Relation {
    #[prost(int64, tag = "1")]
    pub id: i64,
    #[prost(uint32, repeated, tag = "2")]
    pub keys: Vec<u32>,
    #[prost(uint32, repeated, tag = "3")]
    pub values: Vec<u32>,
    #[prost(sint64, repeated, tag = "9")]
    pub member_id_deltas: Vec<i64>,
    #[prost(uint32, repeated, tag = "10")]
    pub member_types: Vec<u32>,
}
