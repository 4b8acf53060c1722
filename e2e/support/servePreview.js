const http = require('node:http');
const path = require('node:path');
const serveFile = require('serve-handler');
const { PREVIEW_PORT } = require('./environment');

const options = {
  public: path.join(__dirname, '../../dev/dist'),
  rewrites: [{ source: '**', destination: '/index.html' }],
};

http.createServer((request, response) => serveFile(request, response, options)).listen(PREVIEW_PORT, '127.0.0.1');
