import { crc32 } from "node:zlib";

// Layout: signature, CRC-32 of all that follows, header length, JSON header, then the typed arrays.
// The arrays are aligned so that a decoded map is a set of views on the file's bytes, with no copy.
// Change the signature's version whenever the meaning of an array changes.
const SIGNATURE = "LPROAD01";
const CHECKSUM_OFFSET = 8;
const HEADER_LENGTH_OFFSET = 12;
const HEADER_OFFSET = 16;
const ALIGNMENT_BYTES = 8;
const ARRAY_TYPES = { Uint8Array, Uint32Array, Int32Array, Float32Array };

const alignOffset = (offset) =>
  Math.ceil(offset / ALIGNMENT_BYTES) * ALIGNMENT_BYTES;

export const encodeRoadMap = (roadMap) => {
  const sections = [];
  let bodyLength = 0;
  const header = JSON.stringify(roadMap, (key, value) => {
    if (!ArrayBuffer.isView(value)) return value;
    const offset = bodyLength;
    sections.push({
      offset,
      bytes: new Uint8Array(value.buffer, value.byteOffset, value.byteLength),
    });
    bodyLength = alignOffset(offset + value.byteLength);
    return { arrayType: value.constructor.name, offset, length: value.length };
  });

  const bodyOffset = alignOffset(HEADER_OFFSET + header.length);
  const buffer = Buffer.alloc(bodyOffset + bodyLength);
  buffer.write(SIGNATURE);
  buffer.writeUInt32LE(header.length, HEADER_LENGTH_OFFSET);
  buffer.write(header, HEADER_OFFSET);
  for (const { offset, bytes } of sections)
    buffer.set(bytes, bodyOffset + offset);
  buffer.writeUInt32LE(
    crc32(buffer.subarray(HEADER_LENGTH_OFFSET)),
    CHECKSUM_OFFSET,
  );
  return buffer;
};

export const decodeRoadMap = (buffer) => {
  if (buffer.toString("utf8", 0, SIGNATURE.length) !== SIGNATURE) {
    throw new Error(`expected the signature ${SIGNATURE}`);
  }
  if (
    buffer.readUInt32LE(CHECKSUM_OFFSET) !==
    crc32(buffer.subarray(HEADER_LENGTH_OFFSET))
  ) {
    throw new Error("checksum mismatch");
  }

  const headerEnd = HEADER_OFFSET + buffer.readUInt32LE(HEADER_LENGTH_OFFSET);
  const bodyOffset = buffer.byteOffset + alignOffset(headerEnd);
  return JSON.parse(
    buffer.toString("utf8", HEADER_OFFSET, headerEnd),
    (key, value) =>
      value.arrayType
        ? new ARRAY_TYPES[value.arrayType](
            buffer.buffer,
            bodyOffset + value.offset,
            value.length,
          )
        : value,
  );
};
