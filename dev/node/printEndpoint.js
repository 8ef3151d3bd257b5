const { text } = require('node:stream/consumers');

const { printHtmlToPdf } = require('./chromium');

const PRINT_PATH = '/print';
const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];

const isPreviewRequest = (request) =>
  LOOPBACK_ADDRESSES.includes(request.socket.remoteAddress) &&
  request.headers['sec-fetch-site'] === 'same-origin';

/** Middleware that answers `POST /print`, whose body is HTML, with a PDF. */
async function handlePrintRequest(request, response, next) {
  if (request.method !== 'POST' || request.url !== PRINT_PATH) {
    next();
    return;
  }
  if (!isPreviewRequest(request)) {
    response.writeHead(403).end(`${PRINT_PATH} accepts only same-origin requests over loopback`);
    return;
  }
  try {
    const pdfBytes = await printHtmlToPdf(await text(request));
    response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdfBytes);
  } catch (error) {
    response.writeHead(500, { 'Content-Type': 'text/plain' }).end(String(error));
  }
}

module.exports = { handlePrintRequest };
