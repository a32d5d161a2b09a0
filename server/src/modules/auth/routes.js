import {Router} from 'express';
import {getBearerToken} from '../../middleware/session.js';
import {createLoginLimiter} from './loginLimiter.js';
import {signIn, signOut} from './service.js';

function serializeUser(user) {
  const fields = {...user};
  delete fields.createdAt;
  return fields;
}

export function createAuthRouter({db}) {
  const router = Router();
  const loginLimiter = createLoginLimiter(db);

  router.post('/login', async (req, res) => {
    const {token, user} = await signIn(db, {
      username: req.body.username,
      password: req.body.password,
      loginLimiter,
      now: new Date(),
    });
    res.json({token, user: serializeUser(user)});
  });

  router.post('/logout', async (req, res) => {
    await signOut(db, getBearerToken(req));
    res.status(204).end();
  });

  router.get('/me', (req, res) => {
    res.json(serializeUser(req.user));
  });

  return router;
}
