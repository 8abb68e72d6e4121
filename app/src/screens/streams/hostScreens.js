// The studio and the booth need a browser's encoders, so no phone bundle holds them.
export default [];
