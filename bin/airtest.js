#!/usr/bin/env node
import '../dist/server/airtest.js';
