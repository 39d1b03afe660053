// Tables and indexes for safety.
export default [] as string[];
