// The parts that we use of the parser's protocol messages, which come without types.
declare module 'pbf' {
  const Pbf: new (bytes?: Uint8Array) => object;
  export default Pbf;
}

declare module 'osm-pbf-parser-node/proto/fileformat.js' {
  export const BlobHeader: { read(pbf: object): { type: string; datasize: number } };
  export const Blob: {
    read(pbf: object): { raw: Buffer | null; zlib_data: Buffer | null; data: string | null };
  };
}

declare module 'osm-pbf-parser-node/proto/osmformat.js' {
  export const HeaderBlock: { read(pbf: object): { required_features: string[] } };
  export const PrimitiveBlock: object;
}
