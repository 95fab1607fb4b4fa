export { AgentScreen as default } from '@/screens/agent/agent_screen';
