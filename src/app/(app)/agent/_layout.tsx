export { AgentLayout as default } from '@/screens/agent/agent_layout';
