//! The Protocol Buffers wire format, read in place: <https://protobuf.dev/programming-guides/encoding/>.

use std::iter::from_fn;

use anyhow::Context;

const MAX_VARINT_BYTE_COUNT: usize = 10;

pub enum Value<'a> {
    Varint(u64),
    Bytes(&'a [u8]),
}

/// The number and value of each field of `message`.
pub fn read_fields(mut message: &[u8]) -> impl Iterator<Item = anyhow::Result<(u64, Value<'_>)>> {
    from_fn(move || {
        (!message.is_empty()).then(|| read_field(&mut message).context("malformed field"))
    })
}

/// The entries of a packed repeated field.
pub fn read_varints(mut bytes: &[u8]) -> impl Iterator<Item = u64> {
    from_fn(move || read_varint(&mut bytes))
}

/// The running sums of a packed field of signed differences.
pub fn read_deltas(bytes: &[u8]) -> impl Iterator<Item = i64> {
    read_varints(bytes).scan(0_i64, |sum, delta| {
        *sum = sum.wrapping_add(decode_zigzag(delta));
        Some(*sum)
    })
}

pub fn decode_zigzag(value: u64) -> i64 {
    (value >> 1) as i64 ^ -((value & 1) as i64)
}

fn read_field<'a>(bytes: &mut &'a [u8]) -> Option<(u64, Value<'a>)> {
    let key = read_varint(bytes)?;
    let (field_number, wire_type) = (key >> 3, key & 7);
    let byte_count = match wire_type {
        0 => return Some((field_number, Value::Varint(read_varint(bytes)?))),
        1 => size_of::<u64>(),
        2 => read_varint(bytes)?.try_into().ok()?,
        5 => size_of::<u32>(),
        _ => return None,
    };
    Some((field_number, Value::Bytes(bytes.split_off(..byte_count)?)))
}

#[inline]
fn read_varint(bytes: &mut &[u8]) -> Option<u64> {
    let mut value = 0;
    for index in 0..MAX_VARINT_BYTE_COUNT {
        let byte = *bytes.split_off_first()?;
        value |= u64::from(byte & 0x7f) << (7 * index);
        if byte < 0x80 {
            return Some(value);
        }
    }
    None
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn deltas_are_signed_and_accumulate() {
        let sums: Vec<i64> = read_deltas(&[0xac, 0x02, 0x03, 0x00]).collect();

        assert_eq!(sums, [150, 148, 148]);
    }

    #[test]
    fn field_longer_than_its_message_is_an_error() {
        assert!(read_fields(&[0x0a, 0x05, 0x00]).next().unwrap().is_err());
    }
}
