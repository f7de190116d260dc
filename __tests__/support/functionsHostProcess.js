const express = require('express');
const { default: functions } = require('../../dev/functions');

let callsToLive = Number(process.argv[2]);

// Hosts the dev functions the way Cloud Run does: one process takes many calls at once.
const server = express()
    .use(express.json({ limit: '32mb', verify: (request, _response, rawBody) => Object.assign(request, { rawBody }) }))
    .post('/:name', (request, response) => {
        if (--callsToLive === 0) {
            // The worst moment to die: the work is committed, and the caller cannot know.
            response.send = () => process.kill(process.pid, 'SIGKILL');
        }
        return functions[request.params.name](request, response);
    })
    .listen(0, '127.0.0.1', () => process.send({ port: server.address().port }));

// Under CPU load the idle timeout can close a socket that a client is reusing, which fails that request.
server.keepAliveTimeout = 0;

process.on('disconnect', () => process.exit());
