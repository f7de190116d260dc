// The bare name 'punycode' resolves to Node's deprecated built-in, so the package is imported by its file.
declare module 'punycode/punycode.js' {
    import punycode from 'punycode/';
    export default punycode;
}
