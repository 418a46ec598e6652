/** Metro turns a bundled file into a number. */
export default 1;
