# Installs the same package that `npm run test:package` checks. docs/operators.md says how far this file has been tried.
FROM node:20-bookworm AS build
WORKDIR /source
COPY . .
RUN npm ci && npm pack --ignore-scripts --pack-destination /tmp
WORKDIR /app
RUN npm init -y && npm install /tmp/state-park-guide-*.tgz

FROM node:20-bookworm-slim
COPY --from=build /app /app
RUN install -d -o node -g node /data
USER node
ENV PATH=/app/node_modules/.bin:$PATH GUIDE_DATA=/data HOST=0.0.0.0 PORT=4700
VOLUME /data
EXPOSE 4700
HEALTHCHECK --start-period=2m CMD node -e "fetch('http://127.0.0.1:'+process.env.PORT+'/health').then(r=>process.exit(r.ok?0:1))"
ENTRYPOINT ["state-park-guide"]
CMD ["serve"]
