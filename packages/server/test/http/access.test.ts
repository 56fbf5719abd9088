// Every route is private unless this file lists it.
import { METHOD_METADATA, PATH_METADATA } from '@nestjs/common/constants';
import { RequestMethod } from '@nestjs/common';
import { MetadataScanner, ModulesContainer, Reflector } from '@nestjs/core';
import { posix } from 'node:path';
import { expect, test } from 'vitest';
import { PUBLIC_OPTIONS_KEY } from '../../src/common/public.decorator.js';
import { RATE_LIMIT_TIER_KEY } from '../../src/common/rate-limit.js';
import { useTestSystem } from '../support/test-system.js';

const system = useTestSystem();

function describeRoute(controller, handler) {
  const reflector = new Reflector();
  const targets = [handler, controller];
  const method = RequestMethod[reflector.get(METHOD_METADATA, handler)];
  const path = posix.resolve(
    '/',
    `./${reflector.get(PATH_METADATA, controller)}`,
    `./${reflector.get(PATH_METADATA, handler)}`
  );
  return {
    method,
    path,
    name: `${method} ${path}`,
    isPublic: Boolean(reflector.getAllAndOverride(PUBLIC_OPTIONS_KEY, targets)),
    rateLimitTier: reflector.getAllAndOverride(RATE_LIMIT_TIER_KEY, targets),
  };
}

function listRoutes() {
  return [...system.app.get(ModulesContainer).values()]
    .flatMap(module => [...module.controllers.values()])
    .flatMap(({ metatype: controller }) =>
      new MetadataScanner()
        .getAllMethodNames(controller.prototype)
        .map(methodName =>
          describeRoute(controller, controller.prototype[methodName])
        )
    )
    .filter(route => route.method);
}

function getSortedNames(routes) {
  return routes.map(route => route.name).sort();
}

test('only these routes are public', () => {
  expect(getSortedNames(listRoutes().filter(route => route.isPublic))).toEqual([
    'GET /area',
    'GET /health',
    'GET /legal',
    'GET /offers',
    'GET /places',
    'GET /places/reverse',
    'GET /stops',
    'GET /walk',
    'POST /auth/code',
    'POST /auth/verify',
    'POST /dispatch/events',
    'POST /dispatch/positions',
  ]);
});

test('every other route refuses a guest', async () => {
  const privateRoutes = listRoutes().filter(route => !route.isPublic);
  expect(privateRoutes.length).toBeGreaterThan(0);

  for (const { method, path, name } of privateRoutes) {
    const url = path.replace(':id', crypto.randomUUID());
    const { body } = await system.guest[method.toLowerCase()](url);

    expect(body.code, name).toBe('unauthorized');
  }
});

test('only the health check and the signed webhooks have no rate limit', () => {
  expect(
    getSortedNames(listRoutes().filter(route => !route.rateLimitTier))
  ).toEqual([
    'GET /health',
    'POST /dispatch/events',
    'POST /dispatch/positions',
  ]);
});
