// Jest's replacement for .css and .wasm imports, which only Metro can load.
export default "";
