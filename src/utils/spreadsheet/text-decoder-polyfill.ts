// The phone's TextDecoder knows only UTF-8, and Node 20's misreads € and ’ in Windows-1252.
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

globalThis.TextDecoder = TextDecoder;
