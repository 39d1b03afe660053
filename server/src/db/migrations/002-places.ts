// Tables and indexes for places.
export default [] as string[];
